"""Trains the memo model and writes its weights. Start it with torchrun, which runs one process per core."""

import argparse
import json
import subprocess
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import torch
from torch import distributed, nn

from batches import parse_batch
from export import export_weights
from model import Embedding, MemoModel

LEARNING_RATE = 0.006
WEIGHT_DECAY = 0.1
WARMUP_STEP_COUNT = 150
# The learning rate falls linearly to zero over this share of the steps.
DECAY_SHARE = 0.7
MAX_GRADIENT_NORM = 1500
REPORT_INTERVAL = 100


def read_lines(glove_path: Path) -> Iterator[str]:
    script_path = Path(__file__).with_name("printBatches.ts")
    with subprocess.Popen(["node", script_path, glove_path], stdout=subprocess.PIPE, text=True) as process:
        try:
            yield from process.stdout or []
            raise RuntimeError(f"printBatches.ts exited with status {process.wait()}")
        finally:
            process.kill()


def train_model(glove_path: Path, weights_path: Path, step_count: int) -> None:
    lines = read_lines(glove_path)
    header = json.loads(next(lines))
    embedding = Embedding(torch.tensor(header["gloveVectors"]), header["frequentTokenCount"])
    model = MemoModel(embedding, header["featureCount"])
    parallel_model = nn.parallel.DistributedDataParallel(model)
    optimizer = torch.optim.AdamW(model.parameters(), LEARNING_RATE, (0.9, 0.98), weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimizer, lambda index: min((index + 1) / WARMUP_STEP_COUNT, 1, (1 - index / step_count) / DECAY_SHARE)
    )

    loss_sum = 0.0
    for step_number, line in enumerate(islice(lines, step_count), start=1):
        loss = parallel_model(parse_batch(line))
        optimizer.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), MAX_GRADIENT_NORM)
        optimizer.step()
        schedule.step()
        loss_sum += loss.item()
        if distributed.get_rank() == 0 and (step_count - step_number) % REPORT_INTERVAL == 0:
            print(f"Step {step_number} of {step_count}: loss {loss_sum / REPORT_INTERVAL:.0f}", flush=True)
            loss_sum = 0.0
            weights_path.write_text(json.dumps(export_weights(model, header["tokens"], header["names"])))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("glove_path", type=Path)
    parser.add_argument("weights_path", type=Path)
    parser.add_argument("--step-count", type=int, default=6700)
    # Denormal floats slow the LSTMs down.
    torch.set_flush_denormal(True)
    distributed.init_process_group("gloo")
    train_model(**vars(parser.parse_args()))
    distributed.destroy_process_group()
