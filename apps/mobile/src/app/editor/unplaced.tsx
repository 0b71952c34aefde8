export { UnplacedScreen as default } from "@/features/editor/catalog-lists";
