import pytest

from support.scenes import read_x


@pytest.fixture
def run_script(blender, phone, tmp_path):
    def write_and_run(content):
        (tmp_path / "tool.py").write_bytes(content)
        blender.set_scripts([{"path": tmp_path / "tool.py"}])
        phone.synchronize()
        phone.send(
            "run-script", runId=str(tmp_path)[-100:], id=phone.get_latest("scripts")["scripts"][0]["id"]
        )
        return phone.receive("script-result")

    return write_and_run


def test_tray_follows_the_preferences(blender, phone, tmp_path):
    for name in ("bake_keys.py", "other.py"):
        (tmp_path / name).touch()
    styled = {"path": tmp_path / "other.py", "label": "é" * 25, "use_color": True, "color": (1, 0, 0)}
    blender.set_scripts([{"path": tmp_path / "bake_keys.py"}, styled])
    blender.run_operator("dollyhand.move_script", index=1, offset=-1)

    phone.synchronize()
    scripts = phone.get_latest("scripts")["scripts"]

    assert [(script["label"], script.get("color")) for script in scripts] == [
        ("é" * 20, "#ff0000"),
        ("Bake Keys", None),
    ]


def test_script_is_told_the_active_camera(phone, run_script):
    assert run_script(b"camera.location.x = 4")["ok"]
    assert phone.receive("origin")["pos"] == [4, 0, 0]


def test_file_saved_by_notepad_runs(blender, run_script):
    run_script("if True:\r\n    camera.name = 'Caméra'\r\n".encode("utf-8-sig"))

    assert "Caméra" in blender.list_object_names()


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"raise RuntimeError('No rig to bake')", "RuntimeError: No rig to bake"),
        (b"import sys; sys.exit()", "sys.exit()"),
        ("name = 'Caméra'".encode("utf-16"), "as UTF-8"),
        ("name = 'Caméra'".encode("cp1252"), "as UTF-8"),
    ],
    ids=["exception", "exit", "UTF-16", "ANSI"],
)
def test_failure_is_an_error_result_that_names_the_cause(run_script, content, expected_text):
    result = run_script(content)

    assert not result["ok"]
    assert expected_text in result["error"]


def test_script_longer_than_the_heartbeat_timeout_keeps_the_link_up(run_script):
    assert run_script(b"import time; time.sleep(4)")["ok"]


def test_run_is_never_repeated(blender, phone, run_script):
    result = run_script(b"camera.location.x += 1")

    phone.send("run-script", runId=result["runId"], id=phone.get_latest("scripts")["scripts"][0]["id"])

    assert (phone.receive("script-result"), read_x(blender)) == (result, 1)


def test_path_is_not_accepted_as_a_script_id(phone, tmp_path):
    (tmp_path / "unlisted.py").touch()

    phone.send("run-script", runId="unlisted", id=str(tmp_path / "unlisted.py"))

    assert not phone.receive("script-result")["ok"]
