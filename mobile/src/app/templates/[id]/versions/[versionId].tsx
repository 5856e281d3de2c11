export { VersionScreen as default } from "../../../../features/builder/versions/version-screen";
