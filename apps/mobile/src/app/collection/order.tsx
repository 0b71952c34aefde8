export { CollectionOrderScreen as default } from "@/features/saved/order-screen";
