import os
import socket
import subprocess
import sys
from contextlib import contextmanager

from dev.settings import SERVER_DIRECTORY


def build_environment(**variables):
    """Return this process's environment with `variables` as the only server settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if not name.startswith(("LITTLESHELF_", "DATABASE_URL"))
    }
    return inherited | variables


def run_module(module_name, *arguments, **variables):
    return subprocess.run(
        [sys.executable, "-m", module_name, *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(**variables),
        capture_output=True,
        text=True,
    )


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
