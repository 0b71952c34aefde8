export { redirectSystemPath } from "@/features/share/redirect-system-path";
