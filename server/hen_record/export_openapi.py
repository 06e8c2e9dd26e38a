"""Write openapi.json from the routes: `python -m hen_record.export_openapi`."""

import json
from pathlib import Path

from hen_record.api import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().api_doc, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
