export { AddScreen as default } from "@/features/share/add-screen";
