import { hasRole, type Role } from "@fieldwork/core/workflow/roles";
import type { IconName } from "../../ui/icon";

/** Five fit a phone's width, and More is the fifth. */
const MAX_TABS = 4;

export type Destination = {
  path: string;
  label: string;
  detail?: string;
  icon: IconName;
  /** Without one, it is for every member. */
  role?: Role;
};

/** Routes under `app/(tabs)`, in the order in which they claim a place in the bar. */
export const TAB_CANDIDATES: Destination[] = [
  { path: "/", label: "Home", icon: "home-variant" },
  {
    path: "/submissions",
    label: "Submissions",
    icon: "inbox-arrow-down",
    role: "supervisor",
  },
  {
    path: "/tasks",
    label: "Tasks",
    icon: "clipboard-account",
    role: "supervisor",
  },
  {
    path: "/templates",
    label: "Templates",
    icon: "file-document-edit",
    role: "designer",
  },
  {
    path: "/analytics",
    label: "Analytics",
    detail: "Charts and a map of the answers",
    icon: "chart-bar",
    role: "supervisor",
  },
  {
    path: "/sent",
    label: "Sent",
    detail: "What you have submitted",
    icon: "send-check",
    role: "operator",
  },
  {
    path: "/team",
    label: "Team",
    detail: "Members, roles and invitations",
    icon: "account-group",
    role: "admin",
  },
];

const ALWAYS_UNDER_MORE: Destination[] = [
  {
    path: "/actions",
    label: "Actions",
    detail: "What must be put right, and by whom",
    icon: "wrench",
    role: "supervisor",
  },
  {
    path: "/reports",
    label: "Reports",
    detail: "Files to share or e-mail",
    icon: "file-chart",
    role: "supervisor",
  },
  {
    path: "/schedules",
    label: "Schedules",
    detail: "Tasks that repeat",
    icon: "calendar-sync",
    role: "supervisor",
  },
  {
    path: "/sites",
    label: "Sites",
    detail: "The places where you work",
    icon: "map-marker-multiple",
  },
  {
    path: "/report-layouts",
    label: "Report layouts",
    detail: "Saved titles and fields for reports",
    icon: "page-layout-header",
    role: "admin",
  },
  {
    path: "/organization",
    label: "Organization",
    detail: "Its name, time zone and logo",
    icon: "domain",
    role: "admin",
  },
  {
    path: "/outbox",
    label: "Outbox",
    detail: "What is waiting to be sent",
    icon: "tray-arrow-up",
  },
  {
    path: "/settings",
    label: "Settings",
    detail: "Uploads, reminders and your account",
    icon: "cog",
  },
];

export const MORE: Destination = { path: "/more", label: "More", icon: "menu" };

export function destinationsOf(member: { roles: Role[] }): {
  tabs: Destination[];
  more: Destination[];
} {
  const isOpen = ({ role }: Destination): boolean =>
    !role || hasRole(member, role);
  const candidates = TAB_CANDIDATES.filter(isOpen);
  return {
    tabs: [...candidates.slice(0, MAX_TABS), MORE],
    more: [...candidates.slice(MAX_TABS), ...ALWAYS_UNDER_MORE.filter(isOpen)],
  };
}
