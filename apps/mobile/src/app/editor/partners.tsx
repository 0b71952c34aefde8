export { PartnersScreen as default } from "@/features/editor/catalog-lists";
