from pathlib import Path

import pytest
import tree_sitter_swift
from tree_sitter import Language, Parser

SWIFT_PATHS = sorted((Path(__file__).parents[2] / "modules").rglob("*.swift"))


@pytest.mark.parametrize("path", SWIFT_PATHS, ids=lambda path: path.name)
def test_file_parses(path):
    assert not Parser(Language(tree_sitter_swift.language())).parse(path.read_bytes()).root_node.has_error
