export { PendingScreen as default } from "@/features/review/pending-screen";
