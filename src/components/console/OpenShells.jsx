export default function OpenShells() {
  return null;
}
