export { CheckoutScreen as default } from "@/features/tickets/checkout-screen";
