"""Serve aiosendspin in strict mode on loopback, with a control route for the tests.

Prints the port on standard output. The server's own start_server() is not used: it starts mDNS.
"""

import asyncio
import base64
import logging

import av  # noqa: F401 - imported early, because a lazy import delays the first chunk
from aiohttp import web
from aiosendspin.models.types import PairMethod
from aiosendspin.noise.keys import Identity
from aiosendspin.noise.pairing import PairingAttempt
from aiosendspin.noise.pairing_token import decode_psk_token
from aiosendspin.noise.trust_store import InMemoryServerPairingStore
from aiosendspin.server import AudioFormat, SendspinServer

AUDIO_FORMAT = AudioFormat(sample_rate=48000, bit_depth=16, channels=2)
BLOCK_BYTE_COUNT = 19200


class Controller:
    """Each public method is a command of POST /control/{name}."""

    def __init__(self, server):
        self._server = server
        self._streams = {}

    def _get_player(self, client_id):
        return self._server.get_client(client_id).roles_by_family("player")[0]

    async def pair_client(self, client_id, token):
        pairing_psk = decode_psk_token(token).pairing_psk
        attempt = PairingAttempt(PairMethod.PAIRING_PSK, client_id=client_id, pairing_psk=pairing_psk)
        await self._server.initiate_pairing(client_id, attempt)

    async def start_stream(self, client_id):
        self._streams[client_id] = self._server.get_client(client_id).group.start_stream()

    async def push_audio(self, client_id, pcm):
        """Append base64 PCM to the stream and return the play time of its first frame."""
        stream, data, play_times = self._streams[client_id], base64.b64decode(pcm), []
        for offset in range(0, len(data), BLOCK_BYTE_COUNT):
            stream.prepare_audio(data[offset : offset + BLOCK_BYTE_COUNT], AUDIO_FORMAT)
            play_times.append(await stream.commit_audio())
        return play_times[0]

    async def clear_stream(self, client_id):
        self._streams[client_id].clear()

    async def stop_stream(self, client_id):
        await self._server.get_client(client_id).group.stop()

    async def set_volume(self, client_id, volume):
        self._get_player(client_id).set_player_volume(volume)

    async def get_volume(self, client_id):
        return self._get_player(client_id).get_player_volume()

    async def get_time(self, client_id):
        return self._server.clock.now_us()


async def run_server():
    server = SendspinServer(
        asyncio.get_running_loop(),
        Identity.generate(),
        "Test server",
        pairing_store=InMemoryServerPairingStore(),
        allow_noncompliant_clients=False,
    )
    controller = Controller(server)

    async def handle_control(request):
        command = getattr(controller, request.match_info["name"])
        return web.json_response(await command(**await request.json()))

    application = web.Application(client_max_size=8 * 1024 * 1024)
    application.router.add_get("/sendspin", server.on_client_connect)
    application.router.add_post("/control/{name}", handle_control)
    runner = web.AppRunner(application)
    await runner.setup()
    await web.TCPSite(runner, "127.0.0.1", 0).start()
    print(runner.addresses[0][1], flush=True)
    await asyncio.Event().wait()


if __name__ == "__main__":
    logging.basicConfig(level=logging.WARNING)
    asyncio.run(run_server())
