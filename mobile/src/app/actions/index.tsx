export { ActionsScreen as default } from "../../features/actions/actions-screen";
