export { PointsScreen as default } from "@/features/profile/points-screen";
