"""Start the development server in its Poetry environment. Needs only the standard library."""

import os
import subprocess
import sys
from pathlib import Path

SCRIPT_DIRECTORY = Path(__file__).resolve().parent
PYTHON = SCRIPT_DIRECTORY.parents[1] / "server" / ".venv" / "bin" / "python"
PACKAGE_CHECK = "from importlib.metadata import version; version('hen-record'); version('aiosmtpd')"


def has_packages() -> bool:
    if not PYTHON.exists():
        return False
    return subprocess.run([PYTHON, "-c", PACKAGE_CHECK], capture_output=True).returncode == 0


if __name__ == "__main__":
    if has_packages():
        os.execv(PYTHON, [PYTHON, "-u", SCRIPT_DIRECTORY / "serve.py", *sys.argv[1:]])
    print("Backup server not started: its packages are missing. Run `poetry -C server install`.")
