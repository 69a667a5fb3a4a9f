import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 10


class ApiClient:
    """Sends requests as one user. `user` is the JSON of their sign-in response."""

    def __init__(self, http_client, token=None, user=None):
        self.http_client = http_client
        self.token = token
        self.user = user
        self.id = user["id"] if user else None

    async def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return await self.http_client.request(
            method, path, headers=authorization | (headers or {}), **options
        )

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, json=None, **options):
        return await self.request("POST", path, json=json, **options)

    async def patch(self, path, json=None, **options):
        return await self.request("PATCH", path, json=json, **options)

    async def delete(self, path, **options):
        return await self.request("DELETE", path, **options)

    async def get_json(self, path, **params):
        return parse_success(await self.get(path, params=params or None))

    async def get_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def post_json(self, path, json=None):
        return parse_success(await self.post(path, json))

    async def patch_json(self, path, json):
        return parse_success(await self.patch(path, json))


def parse_success(response):
    assert response.is_success, f"expected a 2xx response, got {response.status_code}: {response.text}"
    return response.json() if response.content else None


def get_rejection(response):
    """Return (status_code, error code)."""
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert response.status_code == 422, f"expected 422, got {response.status_code}: {response.text}"
    return list(response.json()["fieldErrors"])


class SocketClient(socketio.AsyncClient):
    """A Socket.IO client that queues the events it receives."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.event_queues = defaultdict(asyncio.Queue)
        self.on("*", lambda event, payload=None: self.event_queues[event].put_nowait(payload))
        self.on("disconnect", lambda reason: self.event_queues["disconnect"].put_nowait(reason))

    async def wait_for_event(self, event):
        return await asyncio.wait_for(self.event_queues[event].get(), EVENT_TIMEOUT_SECONDS)


async def list_ids(client, path, **params):
    return [item["id"] for item in await client.get_items(path, **params)]
