export { VersionsScreen as default } from "../../../../features/builder/versions/versions-screen";
