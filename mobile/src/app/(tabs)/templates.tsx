export { TemplatesScreen as default } from "../../features/builder/list/templates-screen";
