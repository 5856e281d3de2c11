export { NewLayoutScreen as default } from "../../features/reports/layouts/layout-screen";
