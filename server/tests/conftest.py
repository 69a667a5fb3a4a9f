"""Shared fixtures. All tests of a process share one database and isolate themselves by organisation."""

import asyncio
import socket

import httpx
import pytest
import uvicorn

from dev.app import create_dev_app
from dev.database import create_temporary_database
from dev.settings import build_dev_settings
from tests.support.buddies import pair_users
from tests.support.clients import ApiClient, SocketClient
from tests.support.factory import Factory


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("otonari_test") as url:
        yield url


@pytest.fixture(scope="session")
async def app(database_url, tmp_path_factory):
    app = create_dev_app(build_dev_settings(database_url, tmp_path_factory.mktemp("attachments")))
    yield app
    await app.state.runtime.close()


@pytest.fixture(scope="session")
def runtime(app):
    return app.state.runtime


@pytest.fixture(scope="session")
async def http_client(app, runtime):
    async def wait_for_side_effects(response):
        await runtime.wait_for_background_tasks()

    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://test",
        event_hooks={"response": [wait_for_side_effects]},
    ) as client:
        yield client


@pytest.fixture(scope="session")
async def server_url(app):
    """The application on a loopback port, for Socket.IO clients."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
        serve_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await serve_task


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect_client(api_client):
        socket_client = SocketClient()
        sockets.append(socket_client)
        await socket_client.connect(server_url, auth={"token": api_client.token}, transports=["websocket"])
        return socket_client

    yield connect_client
    for socket_client in sockets:
        await socket_client.disconnect()


@pytest.fixture
def mail_gateway(runtime):
    return runtime.gateways.mail


@pytest.fixture
def factory(runtime, http_client):
    return Factory(runtime, http_client)


@pytest.fixture
def anonymous(http_client):
    return ApiClient(http_client)


@pytest.fixture
async def admin(factory):
    return await factory.create_user("admin")


@pytest.fixture
async def staff(factory):
    """The support lead of a new organisation."""
    return await factory.create_staff()


@pytest.fixture
async def worker(factory, staff):
    """An employed, signed-in worker who is assigned to `staff`."""
    return await factory.create_worker(staff)


@pytest.fixture
async def supporter(factory):
    """An approved supporter with no pairing."""
    return await factory.create_user("supporter")


@pytest.fixture
async def pair_id(factory, worker, supporter):
    """The active pair of `worker` and `supporter`."""
    return await pair_users(factory, worker, supporter)
