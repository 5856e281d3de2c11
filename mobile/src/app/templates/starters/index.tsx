export { StartersScreen as default } from "../../../features/builder/list/starter-screens";
