export { SitesScreen as default } from "../../features/sites/sites-screen";
