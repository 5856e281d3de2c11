export { DraftScreen as default } from "../../features/fill/form-screens";
