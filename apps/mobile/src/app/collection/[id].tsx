export { CollectionScreen as default } from "@/features/saved/collection-screen";
