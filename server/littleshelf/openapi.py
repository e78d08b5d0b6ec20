"""Prints the OpenAPI document: `python -m littleshelf.openapi > openapi.json`."""

import json
import sys

from littleshelf.app import create_unconfigured_app

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n")
