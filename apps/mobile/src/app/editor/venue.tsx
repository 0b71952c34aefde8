export { VenueFormScreen as default } from "@/features/editor/venue-form-screen";
