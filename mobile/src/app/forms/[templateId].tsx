export { StartFormScreen as default } from "../../features/fill/form-screens";
