import { BackendError } from '@/api/backend';

const CALLS = ['announce', 'readAnnouncement', 'delayAnnouncement', 'cancelAnnouncement'];

/** Stands between the phone and the server, and holds each request and reply until told. */
export function createBadLine(server) {
  const packets = [];
  const refusals = [];
  let noticesSent = 0;

  const hold = (call, args) =>
    new Promise((answer) => {
      if (call === 'announce') noticesSent += 1;
      // Without its signal: a request that has left cannot be called back.
      const request = () => server[call](...args.filter((arg) => !(arg instanceof AbortSignal)));
      packets.push({ request, answer, reply: null });
    });

  async function reach(packet) {
    packet.reply ??= packet.request();
    await packet.reply.catch(({ code }) => refusals.push(code));
  }

  function timeOut(packet) {
    packet.answer({ then: (_, reject) => reject(new BackendError('no_answer')) });
  }

  const end = (packet) => packets.splice(packets.indexOf(packet), 1);

  const FATES = {
    pass: [reach, (packet) => packet.answer(packet.reply), end],
    dropRequest: [timeOut, end],
    dropReply: [reach, timeOut, end],
    lateRequest: [timeOut],
    lateReply: [reach],
  };

  return {
    backend: {
      onServerTime: server.onServerTime,
      ...Object.fromEntries(CALLS.map((call) => [call, (...args) => hold(call, args)])),
    },
    refusals,
    noticesSent: () => noticesSent,
    isBusy: () => packets.length > 0,
    async decide(fate, pick) {
      const packet = packets.at(-1 - (pick % packets.length));
      if (packet) for (const step of FATES[fate]) await step(packet);
    },
  };
}
