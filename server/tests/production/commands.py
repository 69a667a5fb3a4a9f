import os
import subprocess
import sys

from otonari.core.discovery import SERVER_DIRECTORY
from tests.support.factory import generate_email


def run_module(arguments, environment, working_directory):
    """Runs outside the server directory, so that a developer's .env file is not read."""
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=working_directory,
        env=os.environ | environment | {"PYTHONPATH": str(SERVER_DIRECTORY)},
        capture_output=True,
        text=True,
    )


def create_admin(environment, working_directory):
    """Run the first-admin command and return the admin's email."""
    email = generate_email()
    arguments = ["otonari.create_admin", "--name", "Yuki", "--email", email]
    run_module(arguments, environment, working_directory).check_returncode()
    return email
