import NetInfo from '@react-native-community/netinfo';

// A sync is its own test of reachability, and NetInfo's would call a Google address. This runs
// once, as configuring drops every listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Hears the connection come, go or change. Returns the way to stop listening. */
export function onNetworkChange(listener: () => void): () => void {
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const connection = isConnected ? type : 'none';
    if (known !== undefined && known !== connection) listener();
    known = connection;
  });
}
