export { CrashScreen as ErrorBoundary } from "@/app/CrashScreen";
export { RootStack as default } from "@/app/RootStack";

// Home stays at the root of the stack when a link opens another screen.
export const unstable_settings = { anchor: "index" };
