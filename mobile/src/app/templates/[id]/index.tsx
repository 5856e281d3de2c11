export { EditorScreen as default } from "../../../features/builder/editor/editor-screen";
