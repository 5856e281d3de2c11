export { LayoutScreen as default } from "../../features/reports/layouts/layout-screen";
