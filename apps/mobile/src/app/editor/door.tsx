export { DoorScreen as default } from "@/features/editor/door-screen";
