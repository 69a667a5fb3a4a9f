"""Runs a private redis-server on a loopback port, for benchmarks and multi-process tests."""

import socket
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class RedisProcess:
    """Keeps its port across `stop` and `start`, so that a test can simulate an outage."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"

    def start(self) -> None:
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.PIPE, text=True)
        if not any("ready to accept connections" in line.lower() for line in self.process.stdout or ()):
            raise RuntimeError(f"redis-server exited during start-up on port {self.port}")

    def stop(self) -> None:
        with self.process:
            self.process.kill()


@contextmanager
def run_redis_process() -> Iterator[RedisProcess]:
    redis = RedisProcess()
    redis.start()
    try:
        yield redis
    finally:
        redis.stop()
