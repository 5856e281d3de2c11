export { StarterScreen as default } from "../../../features/builder/list/starter-screens";
