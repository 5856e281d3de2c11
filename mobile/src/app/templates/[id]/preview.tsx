export { PreviewScreen as default } from "../../../features/builder/editor/preview-screen";
