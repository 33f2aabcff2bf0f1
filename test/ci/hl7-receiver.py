"""An MLLP listener on python-hl7. Prints its port, then what it parsed from each message."""

import asyncio
import json
import sys

from hl7.mllp import start_hl7_server


def read(message, key):
    try:
        return message[key]
    except (IndexError, KeyError):
        return None


async def converse(reader, writer):
    try:
        while True:
            message = await reader.readmessage()
            fields = {key: read(message, key) for key in sys.argv[1:]}
            segments = [str(segment[0]) for segment in message]
            print(json.dumps({"segments": segments, "fields": fields}), flush=True)
            writer.writemessage(message.create_ack())
            await writer.drain()
    except asyncio.IncompleteReadError:
        writer.close()


async def main():
    async with await start_hl7_server(converse, "127.0.0.1", 0, encoding="utf-8") as server:
        print(server.sockets[0].getsockname()[1], flush=True)
        await server.serve_forever()


asyncio.run(main())
