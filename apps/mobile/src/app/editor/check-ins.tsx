export { CheckInsScreen as default } from "@/features/editor/check-ins-screen";
