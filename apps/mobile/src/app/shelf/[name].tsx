export { ShelfScreen as default } from "@/features/home/shelf-screen";
