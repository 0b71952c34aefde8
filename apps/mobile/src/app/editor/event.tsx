export { EventFormScreen as default } from "@/features/editor/event-form-screen";
