export { RouteOrderScreen as default } from "@/components/route/RouteOrderScreen";
