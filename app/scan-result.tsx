export { ScanResultScreen as default } from "@/components/scan/result/ScanResultScreen";
