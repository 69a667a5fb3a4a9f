"""Two server processes that share one database and one Redis."""

import os
import shutil
import socket
import subprocess
import sys
from contextlib import contextmanager
from tempfile import TemporaryDirectory

import pytest

from otonari.core.discovery import SERVER_DIRECTORY

requires_redis = pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not installed")


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_redis():
    with TemporaryDirectory() as directory:
        command = ["redis-server", "--port", "0", "--unixsocket", f"{directory}/redis.sock", "--save", ""]
        with run_process(command, stdout=subprocess.PIPE, text=True) as process:
            is_ready = any("ready to accept connections" in line.lower() for line in process.stdout)
            assert is_ready, "redis-server exited during start-up"
            yield f"unix://{directory}/redis.sock"


@contextmanager
def run_server(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "dev.app:create_preview_server", "--factory"]
        with run_process(
            [*command, "--fd", str(listener.fileno())],
            pass_fds=[listener.fileno()],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
        ):
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"


@contextmanager
def run_server_pair(database_url):
    """Yield the URLs of the two processes."""
    with run_redis() as redis_url:
        environment = {"DATABASE_URL": database_url, "REDIS_URL": redis_url}
        with run_server(environment) as first_url, run_server(environment) as second_url:
            yield first_url, second_url
