"""Converts a trained model to the content of weights.json."""

import base64
from typing import Any

import torch
from torch import Tensor, nn

from model import DOT_PRODUCT_SCALE, RATING_SCALE, MemoModel


def export_matrix(matrix: Tensor) -> dict[str, Any]:
    """Quantizes each value to one byte, in which 128 is zero."""
    scale = matrix.abs().max().item() / 127
    values = (matrix.detach() / scale + 128).round().to(torch.uint8)
    return {"rowCount": len(matrix), "scale": scale, "base64": base64.b64encode(values.numpy().tobytes()).decode()}


def export_linear_layer(layer: nn.Linear, scale: float = 1) -> dict[str, Any]:
    return export_matrix(scale * torch.column_stack([layer.weight, layer.bias]))


def export_lstm(lstm: nn.Module, suffix: str = "") -> dict[str, Any]:
    parameters = lstm.state_dict()
    biases = parameters[f"bias_ih{suffix}"] + parameters[f"bias_hh{suffix}"]
    weights = [parameters[f"weight_ih{suffix}"], parameters[f"weight_hh{suffix}"]]
    return export_matrix(torch.column_stack([*weights, biases]))


def export_weights(model: MemoModel, tokens: list[str], names: list[str]) -> dict[str, Any]:
    encoder, decoder = model.encoder, model.decoder
    return {
        "tokens": " ".join(tokens),
        "names": " ".join(names),
        "embeddings": export_matrix(encoder.embedding(torch.arange(len(tokens)))),
        "styleVectors": export_matrix(decoder.style_vectors),
        "encoderLstms": [
            {"forward": export_lstm(lstm, "_l0"), "backward": export_lstm(lstm, "_l0_reverse")}
            for lstm in encoder.lstms
        ],
        "tagLayer": export_linear_layer(encoder.tag_layer),
        "wordLayer": export_linear_layer(encoder.word_layer),
        "candidateLayer": export_linear_layer(encoder.candidate_layer),
        "decoderLstm": export_lstm(decoder.lstm),
        "attentionLayer": export_linear_layer(decoder.attention_layer, DOT_PRODUCT_SCALE),
        "hiddenLayer": export_linear_layer(decoder.hidden_layer),
        "queryLayer": export_linear_layer(decoder.query_layer, DOT_PRODUCT_SCALE),
        "bonusLayer": export_linear_layer(decoder.bonus_layer),
        "ratingLayer": export_linear_layer(decoder.rating_layer, RATING_SCALE),
    }
