export { ReviewScreen as default } from "@/features/share/review-screen";
