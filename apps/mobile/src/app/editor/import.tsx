export { ImportScreen as default } from "@/features/editor/import-screen";
