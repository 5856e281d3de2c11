export { OrganizationScreen as default } from "../features/team/organization-screen";
