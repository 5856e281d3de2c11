export { ActionScreen as default } from "../../../features/actions/action-screen";
