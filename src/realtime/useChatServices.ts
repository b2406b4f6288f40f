import type {AccountScope} from '../account/AccountScope';
import {useAccount} from '../context/AccountContext';
import {useDevice} from '../context/DeviceContext';
import type {FileStorage} from '../device/DeviceServices';
import {ChatClient} from './ChatClient';
import {Outbox} from './Outbox';
import {SocketConnection} from './SocketConnection';

type ChatServices = {
  connection: SocketConnection;
  chatClient: ChatClient;
  outbox: Outbox;
};

const servicesByAccount = new WeakMap<AccountScope, ChatServices>();

function createChatServices(
  account: AccountScope,
  files: FileStorage,
): ChatServices {
  const connection = new SocketConnection(account.apiUrl, account.credentials);
  const chatClient = new ChatClient(account.client, connection.socket);
  const outbox = new Outbox(account, files, chatClient);
  return {connection, chatClient, outbox};
}

/** Returns the one socket and outbox of the current account. `useRealtimeSync` starts them. */
export function useChatServices(): ChatServices {
  const account = useAccount();
  const {files} = useDevice();
  const services =
    servicesByAccount.get(account) ?? createChatServices(account, files);
  servicesByAccount.set(account, services);
  return services;
}
