import os
import signal
import subprocess

from dev.processes import STOP_TIMEOUT_SECONDS, wait_for_listener

COMMAND_TIMEOUT_SECONDS = 120
# The only variable that a process inherits, so that none finds this machine's own services.
BASE_ENVIRONMENT = {"PATH": os.environ["PATH"]}


def run_command(command, *, environment=None, **options):
    """Return the command's standard output. Fail with both of its outputs if it fails."""
    result = subprocess.run(
        command,
        env=BASE_ENVIRONMENT | (environment or {}),
        capture_output=True,
        text=True,
        timeout=COMMAND_TIMEOUT_SECONDS,
        **options,
    )
    assert result.returncode == 0, f"{command} failed:\n{result.stdout}{result.stderr}"
    return result.stdout


class Service:
    """A process that a test can stop, and start again with the same port and data."""

    stop_signal = signal.SIGTERM

    def __init__(self, command, *, log_path, port=None, environment=None, **process_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.process_options = {"env": BASE_ENVIRONMENT | (environment or {}), **process_options}
        self.process = None

    def launch_process(self):
        """Start the process, unless it is running, and return before it is ready."""
        if self.process is None:
            with self.log_path.open("ab") as log:
                self.process = subprocess.Popen(
                    self.command, stdout=log, stderr=log, **self.process_options
                )

    def wait_until_ready(self):
        if self.port:
            wait_for_listener(self.process, self.port)

    def stop_process(self, stop_signal=None):
        if self.process is None:
            return
        self.process.send_signal(stop_signal or self.stop_signal)
        try:
            self.process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.process.kill()
            self.process.wait()
        self.process = None

    def read_log(self):
        return self.log_path.read_text()


def start_services(*services):
    """Start the stopped ones of `services` in parallel, and wait until they are ready."""
    stopped_services = [service for service in services if service.process is None]
    for service in stopped_services:
        service.launch_process()
    for service in stopped_services:
        try:
            service.wait_until_ready()
        except (RuntimeError, TimeoutError) as error:
            error.add_note(service.read_log())
            raise
