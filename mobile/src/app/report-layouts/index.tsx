export { LayoutsScreen as default } from "../../features/reports/layouts/layouts-screen";
