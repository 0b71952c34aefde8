export { HostedScreen as default } from "@/features/editor/catalog-lists";
