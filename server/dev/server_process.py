"""Runs the server as a separate process on a loopback port, for benchmarks and fault tests."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass

from otonari.core.discovery import SERVER_DIRECTORY


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


@contextmanager
def run_server_process(app_arguments: list[str], environment: Mapping[str, str]) -> Iterator[ServerProcess]:
    """`app_arguments` name the application to uvicorn. Connections queue until it has started."""
    with socket.create_server(("127.0.0.1", 0), backlog=2048) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        options = ["--fd", str(listener.fileno()), "--log-level", "warning", "--timeout-keep-alive", "600"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *app_arguments, *options],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
        )
        port = listener.getsockname()[1]
    try:
        yield ServerProcess(process, port)
    finally:
        process.kill()
        process.wait()
