export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export { Navigator as default } from "@/components/shell/Navigator";
