export { LinkScreen as default } from "@/features/sign-in/link-screen";
