export { CorrectionsScreen as default } from "@/features/editor/corrections-screen";
